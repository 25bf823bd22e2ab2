import { ERROR_CODES, fileRefSchema, formatVersionSchema } from '@arzi/domain';
import { z } from 'zod';

export const outboxItemSchema = z.object({
  formatVersion: formatVersionSchema,
  id: z.string(),
  sequenceNumber: z.number(),
  createdAt: z.string(),
  contractName: z.string(),
  request: z.unknown(),
  label: z.string(),
  /** Items of one group are sent in order, and a refusal blocks the later ones. */
  groupKey: z.string(),
  /** Files that are still to be uploaded before the call. */
  files: z.array(fileRefSchema),
  /** A `deferred` item is never sent; it waits for the user to resume it. */
  status: z.enum(['pending', 'refused', 'deferred']),
  refusal: z
    .object({
      code: z.enum(ERROR_CODES),
      details: z.record(z.string(), z.unknown()),
    })
    .optional(),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;

export function isBlocked(item: OutboxItem, items: OutboxItem[]): boolean {
  return items.some(
    other =>
      other.status === 'refused' &&
      other.groupKey === item.groupKey &&
      other.sequenceNumber < item.sequenceNumber,
  );
}

export function findNextSendableItem(items: OutboxItem[]) {
  return items.find(
    item => item.status === 'pending' && !isBlocked(item, items),
  );
}
