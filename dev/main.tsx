import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import { ControlPanel } from './ControlPanel';
import { createPreviewDevice } from './createPreviewDevice';
import { parsePreviewOptions } from './previewOptions';

// A phone has its fonts installed before the first frame.
const [device] = await Promise.all([
  createPreviewDevice(parsePreviewOptions(location.search)),
  ...Array.from(document.fonts, (font) => font.load()),
]);

createRoot(document.getElementById('phone')!).render(<App dependencies={device.dependencies} />);
createRoot(document.getElementById('panel')!).render(<ControlPanel device={device} />);
