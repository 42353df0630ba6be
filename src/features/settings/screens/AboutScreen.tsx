import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import packageJson from '../../../../package.json';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Section } from '../../../ui/SectionHeader';
import { CREDITS_BY_SECTION } from '../credits';

export function AboutScreen(): ReactNode {
  return (
    <Screen title="About" subtitle={`RV Camping Organizer ${packageJson.version}`}>
      <ScrollArea>
        <Notice
          tone="success"
          icon={ShieldCheck}
          title="Everything stays on this phone"
          message="No account, no tracking and no internet connection. Data leaves only when you export or share it."
        />
        {Object.entries(CREDITS_BY_SECTION).map(([title, credits]) => (
          <Section key={title} title={title}>
            <RowCard>
              {credits.map((credit) => (
                <ListRow key={credit.title} {...credit} />
              ))}
            </RowCard>
          </Section>
        ))}
      </ScrollArea>
    </Screen>
  );
}
