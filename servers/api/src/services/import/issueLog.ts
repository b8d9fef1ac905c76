export interface Issue {
  recordNumber: number;
  reason: string;
}

export interface IssueList {
  count: number;
  /** At most `MAX_LISTED_ISSUES` of them, so that memory stays bounded. */
  items: Issue[];
}

export interface IssueLog {
  skipped: IssueList;
  warnings: IssueList;
}

const MAX_LISTED_ISSUES = 1_000;

export function createIssueLog(): IssueLog {
  return { skipped: { count: 0, items: [] }, warnings: { count: 0, items: [] } };
}

export function addIssues(list: IssueList, { count, items }: IssueList): void {
  list.count += count;
  list.items.push(...items.slice(0, MAX_LISTED_ISSUES - list.items.length));
}

export function addIssue(list: IssueList, issue: Issue): void {
  addIssues(list, { count: 1, items: [issue] });
}
