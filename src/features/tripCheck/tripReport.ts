import { excludeDismissed, getFindingKeys, TRIP_SECTIONS, type Finding, type TripSection } from './finding';

/** Why a section lists no finding. `noData` means that it was not checked. */
export type SectionStatus = 'passed' | 'dismissed' | 'noData' | 'shorePower';

export interface SectionResult {
  findings: readonly Finding[];
  /** Applies when `findings` is empty. */
  emptyStatus: Exclude<SectionStatus, 'dismissed'>;
}

export type ReportEntry = { key: string } & (
  | { type: 'header'; section: TripSection; findingCount: number }
  | { type: 'finding'; finding: Finding; isFirst: boolean; isLast: boolean }
  | { type: 'status'; section: TripSection; status: SectionStatus }
);

export interface TripReport {
  entries: ReportEntry[];
  findingCount: number;
  hasDismissedFindings: boolean;
  uncheckedSectionCount: number;
}

function listSectionEntries(section: TripSection, result: SectionResult, findings: Finding[]): ReportEntry[] {
  const header: ReportEntry = {
    key: `${section}:header`,
    type: 'header',
    section,
    findingCount: findings.length,
  };
  if (findings.length === 0) {
    const status = result.findings.length > 0 ? 'dismissed' : result.emptyStatus;
    return [header, { key: `${section}:status`, type: 'status', section, status }];
  }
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
}

export function createTripReport(
  results: Record<TripSection, SectionResult>,
  dismissedKeys: ReadonlySet<string>,
): TripReport {
  const entries = TRIP_SECTIONS.flatMap((section) =>
    listSectionEntries(section, results[section], excludeDismissed(results[section].findings, dismissedKeys)),
  );
  return {
    entries,
    findingCount: entries.filter((entry) => entry.type === 'finding').length,
    hasDismissedFindings: Object.values(results).some(({ findings }) =>
      findings.flatMap(getFindingKeys).some((key) => dismissedKeys.has(key)),
    ),
    uncheckedSectionCount: entries.filter((entry) => entry.type === 'status' && entry.status === 'noData')
      .length,
  };
}
