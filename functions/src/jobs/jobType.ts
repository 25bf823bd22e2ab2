import { FORMAT_VERSION, type Job } from '@arzi/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Context } from '../core/context';

interface JobType<Schema extends z.ZodType> {
  name: string;
  payloadSchema: Schema;
}

export type JobRequest = Pick<Job, 'id' | 'type' | 'tenantId' | 'payload'>;

export interface JobContext extends Context {
  /** Stable across attempts, so it serves as a provider's idempotency key. */
  jobId: string;
  /** From 1. */
  attempt: number;
}

/** Writes that commit exactly once, in the transaction that marks the job done. */
export type FinalWrites = (transaction: Transaction) => void;

interface JobBehavior<Payload> {
  /** Can run more than once for a job, so it must be idempotent. A throw schedules a retry. */
  run(context: JobContext, payload: Payload): Promise<FinalWrites | void>;
  /** The default retries for about a day. */
  maxAttempts?: number;
  /** Runs after the last attempt has failed, before the job is marked failed. */
  onExhausted?(context: JobContext, payload: Payload): Promise<void>;
}

export interface JobHandler extends JobBehavior<unknown> {
  type: string;
}

export function defineJobType<Schema extends z.ZodType>(
  name: string,
  payloadSchema: Schema,
): JobType<Schema> {
  return { name, payloadSchema };
}

export function handleJob<Schema extends z.ZodType>(
  { name, payloadSchema }: JobType<Schema>,
  behavior: JobBehavior<z.output<Schema>>,
): JobHandler {
  return {
    type: name,
    maxAttempts: behavior.maxAttempts,
    run: async (context, payload) =>
      behavior.run(context, payloadSchema.parse(payload)),
    onExhausted: async (context, payload) =>
      behavior.onExhausted?.(context, payloadSchema.parse(payload)),
  };
}

/** `key` identifies the job within its type. */
export function createJobRequest<Schema extends z.ZodType>(
  jobType: JobType<Schema>,
  {
    key,
    tenantId,
    payload,
  }: { key: string; tenantId: string | null; payload: z.input<Schema> },
): JobRequest {
  return {
    id: `${jobType.name}_${key}`,
    type: jobType.name,
    tenantId,
    payload,
  };
}

/** A transaction or a batch. */
export interface Writer {
  create(reference: DocumentReference, data: object): unknown;
  set(reference: DocumentReference, data: object): unknown;
  update(reference: DocumentReference, data: object): unknown;
}

/** Adds the job to a commit. The commit fails if a job with the same id exists. */
export function enqueueJob(
  context: Context,
  writer: Writer,
  request: JobRequest,
  delayMs = 0,
): void {
  const job: Job = {
    ...request,
    formatVersion: FORMAT_VERSION,
    status: 'pending',
    attempts: 0,
    nextAttemptAt: new Date(context.now.getTime() + delayMs).toISOString(),
    lastError: null,
    createdAt: context.now.toISOString(),
  };
  writer.create(context.firestore.doc(`jobs/${job.id}`), job);
}
