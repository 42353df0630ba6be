import { useEffect, useState, type ReactNode } from 'react';
import type { PreviewDevice } from './createPreviewDevice';
import { DATASET_NAMES } from './datasets/createDataset';
import { LOCATION_OUTCOMES, type LocationOutcome } from './fakes/fakeLocationSource';
import type { Orientation } from './fakes/orientationSamples';

interface AngleSliderProps {
  orientation: Orientation;
  axis: keyof Orientation;
  min: number;
  max: number;
}

function AngleSlider({ orientation, axis, min, max }: AngleSliderProps): ReactNode {
  const [degrees, setDegrees] = useState(orientation[axis]);
  return (
    <label>
      {axis} {degrees}°
      <input
        type="range"
        min={min}
        max={max}
        step={0.1}
        value={degrees}
        onChange={(event) => {
          orientation[axis] = event.target.valueAsNumber;
          setDegrees(event.target.valueAsNumber);
        }}
      />
    </label>
  );
}

function LastSystemCall({ systemCalls }: Pick<PreviewDevice, 'systemCalls'>): ReactNode {
  const [description, setDescription] = useState('');
  useEffect(() => systemCalls.subscribe(setDescription), [systemCalls]);
  return <output>{description}</output>;
}

export function ControlPanel({ device }: { device: PreviewDevice }): ReactNode {
  return (
    <>
      <nav>
        Data
        <a href="/">persistent (survives a reload)</a>
        {DATASET_NAMES.map((name) => (
          <a key={name} href={`/?dataset=${name}`}>
            {name}
          </a>
        ))}
      </nav>
      <AngleSlider orientation={device.orientation} axis="pitch" min={-10} max={10} />
      <AngleSlider orientation={device.orientation} axis="roll" min={-10} max={10} />
      <AngleSlider orientation={device.orientation} axis="heading" min={0} max={360} />
      <label>
        location
        <select
          defaultValue={device.location.outcome}
          onChange={(event) => (device.location.outcome = event.target.value as LocationOutcome)}
        >
          {LOCATION_OUTCOMES.map((outcome) => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      <LastSystemCall systemCalls={device.systemCalls} />
    </>
  );
}
