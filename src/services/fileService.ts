import {
  ArziError,
  ERROR_CODES,
  getLocalFileName,
  type FileRef,
} from '@arzi/domain';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { DeviceFiles } from '../device/types';
import { toArziError } from './serviceErrors';

/** Enough for 5 MB at about 150 kbit/s. */
const TIMEOUT_MS = 5 * 60_000;
const GATEWAY_STATUSES = [502, 503, 504];

const refusalSchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.object({ code: z.enum(ERROR_CODES) }),
  }),
});

function parseRefusal(body: ArrayBuffer) {
  try {
    const text = new TextDecoder().decode(new Uint8Array(body));
    return refusalSchema.parse(JSON.parse(text)).error;
  } catch {
    return undefined;
  }
}

function convertTransferError(error: unknown): ArziError {
  if (!isAxiosError<ArrayBuffer>(error)) {
    return toArziError(error);
  }
  const refusal = error.response && parseRefusal(error.response.data);
  if (refusal) {
    return new ArziError(refusal.details.code, refusal.message);
  }
  const status = error.response?.status;
  const isUnreachable = !status || GATEWAY_STATUSES.includes(status);
  return new ArziError(isUnreachable ? 'offline' : 'internal', error.message);
}

export function createFileService(
  webUrl: string,
  files: DeviceFiles,
  getIdToken: () => Promise<string>,
) {
  async function requestFile(fileId: string, config: AxiosRequestConfig) {
    try {
      const response = await axios.request<ArrayBuffer>({
        ...config,
        url: `${webUrl}/files/${fileId}`,
        headers: {
          ...config.headers,
          Authorization: `Bearer ${await getIdToken()}`,
        },
        responseType: 'arraybuffer',
        timeout: TIMEOUT_MS,
      });
      return new Uint8Array(response.data);
    } catch (error) {
      throw convertTransferError(error);
    }
  }

  return {
    /**
     * Sends the local file of `file`; repeating it is harmless. Without a local file it
     * sends nothing: the file came from another phone or application, and submit checks it.
     */
    async uploadFile(
      file: FileRef,
      onProgress?: (progress: number) => void,
    ): Promise<void> {
      const localName = getLocalFileName(file);
      if (!(await files.hasFile(localName))) {
        return;
      }
      await requestFile(file.id, {
        method: 'put',
        params: { name: file.name, sha256: file.sha256 },
        headers: { 'Content-Type': file.contentType },
        data: await files.getUploadBody(localName),
        transformRequest: body => body,
        onUploadProgress: ({ loaded }) =>
          onProgress?.(Math.min(loaded / file.size, 1)),
      });
    },

    async downloadFile(fileId: string, localName: string): Promise<void> {
      const bytes = await requestFile(fileId, { method: 'get' });
      await files.writeBytes(localName, bytes);
    },
  };
}
