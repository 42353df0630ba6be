import { sumNumbers } from '../../lib/numbers';
import { excludeDismissed, getFindingKeys, TRIP_SECTIONS, type Finding, type TripSection } from './finding';

/** Why a section lists no finding. `noData` means that it was not checked. */
export type SectionStatus = 'passed' | 'dismissed' | 'noData' | 'shorePower';

export interface SectionResult {
  findings: readonly Finding[];
  /** Applies when `findings` is empty. */
  emptyStatus: Exclude<SectionStatus, 'dismissed'>;
}

interface ReportSection {
  section: TripSection;
  /** Neither resolved nor dismissed. */
  findings: readonly Finding[];
  /** Null while `findings` has elements. */
  status: SectionStatus | null;
}

export interface TripReport {
  sections: ReportSection[];
  findingCount: number;
  hasDismissedFindings: boolean;
  uncheckedSectionCount: number;
}

export type ReportEntry = { key: string } & (
  | { type: 'header'; section: TripSection; findingCount: number }
  | { type: 'finding'; finding: Finding; isFirst: boolean; isLast: boolean }
  | { type: 'status'; section: TripSection; status: SectionStatus }
);

function createSection(
  section: TripSection,
  result: SectionResult,
  dismissedKeys: ReadonlySet<string>,
): ReportSection {
  const findings = excludeDismissed(result.findings, dismissedKeys);
  if (findings.length > 0) return { section, findings, status: null };
  return { section, findings, status: result.findings.length > 0 ? 'dismissed' : result.emptyStatus };
}

export function createTripReport(
  results: Record<TripSection, SectionResult>,
  dismissedKeys: ReadonlySet<string>,
): TripReport {
  const sections = TRIP_SECTIONS.map((section) => createSection(section, results[section], dismissedKeys));
  const hasDismissedKey = (finding: Finding): boolean =>
    getFindingKeys(finding).some((key) => dismissedKeys.has(key));
  return {
    sections,
    findingCount: sumNumbers(sections.map(({ findings }) => findings.length)),
    hasDismissedFindings:
      dismissedKeys.size > 0 && Object.values(results).some(({ findings }) => findings.some(hasDismissedKey)),
    uncheckedSectionCount: sections.filter(({ status }) => status === 'noData').length,
  };
}

/** The rows of the Trip check screen. */
export function listReportEntries({ sections }: TripReport): ReportEntry[] {
  return sections.flatMap(({ section, findings, status }): ReportEntry[] => {
    const header: ReportEntry = {
      key: `${section}:header`,
      type: 'header',
      section,
      findingCount: findings.length,
    };
    if (status !== null) return [header, { key: `${section}:status`, type: 'status', section, status }];
    return [
      header,
      ...findings.map((finding, index): ReportEntry => ({
        key: finding.type === 'restock' ? finding.type : getFindingKeys(finding).join(),
        type: 'finding',
        finding,
        isFirst: index === 0,
        isLast: index === findings.length - 1,
      })),
    ];
  });
}
