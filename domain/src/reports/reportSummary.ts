import { z } from 'zod';

/** Keeps a summary within one Firestore document. */
export const MAX_GROUP_COUNT = 500;
const MAX_GROUP_VALUE_LENGTH = 200;
const SUM_FRACTION_DIGITS = 6;

/** A date is `YYYY-MM-DD`, money is rupees, and an empty cell is `''`. */
export const reportCellSchema = z.union([z.string(), z.number()]);
export type ReportCell = z.infer<typeof reportCellSchema>;

const reportGroupSchema = z.object({
  /** Null collects the values that appear after `MAX_GROUP_COUNT` others. */
  value: reportCellSchema.nullable(),
  count: z.int(),
  /** One for each of the report's `sums`. */
  sums: z.array(z.number()),
});
export type ReportGroup = z.infer<typeof reportGroupSchema>;
export const reportGroupsSchema = z.array(reportGroupSchema);

type GroupFigures = Omit<ReportGroup, 'value'>;

function addFigures(first: GroupFigures, second: GroupFigures): GroupFigures {
  return {
    count: first.count + second.count,
    // toFixed removes the binary error in sums such as 0.1 + 0.2.
    sums: second.sums.map((sum, index) =>
      Number((sum + (first.sums[index] ?? 0)).toFixed(SUM_FRACTION_DIGITS)),
    ),
  };
}

export function createRowGroup(
  value: ReportCell,
  summedCells: ReportCell[],
): ReportGroup {
  return {
    value:
      typeof value === 'string'
        ? value.slice(0, MAX_GROUP_VALUE_LENGTH)
        : value,
    count: 1,
    sums: summedCells.map(cell => (typeof cell === 'number' ? cell : 0)),
  };
}

/** Adds up the groups that have the same value, in order of first appearance. */
export function mergeGroups(
  groups: ReportGroup[],
  maxGroupCount = MAX_GROUP_COUNT,
): ReportGroup[] {
  const figuresByValue = new Map<ReportGroup['value'], GroupFigures>();
  for (const group of groups) {
    const value =
      figuresByValue.has(group.value) || figuresByValue.size < maxGroupCount
        ? group.value
        : null;
    const figures = figuresByValue.get(value) ?? { count: 0, sums: [] };
    figuresByValue.set(value, addFigures(figures, group));
  }
  return [...figuresByValue].map(([value, figures]) => ({ value, ...figures }));
}

export function sumGroups(groups: ReportGroup[]): GroupFigures {
  return groups.reduce<GroupFigures>(addFigures, { count: 0, sums: [] });
}

/** Largest first. */
export function sortGroups(groups: ReportGroup[]): ReportGroup[] {
  return [...groups].sort((first, second) => second.count - first.count);
}
