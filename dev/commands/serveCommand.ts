import { ArziError, getErrorCode, getErrorMessage } from '@arzi/domain';
import type { Request, Response } from 'express';
import type { Server } from '../../functions/src/core/context';
import { bindCommands } from '.';

/** The HTTP side of `remoteCommands`. */
export async function serveCommand(
  server: Server,
  request: Request,
  response: Response,
): Promise<void> {
  const { name, parameters } = request.body as {
    name: string;
    parameters: unknown[];
  };
  try {
    const command = Reflect.get(bindCommands(server), name) as (
      ...parameters: unknown[]
    ) => Promise<unknown>;
    response.json({ result: await command(...parameters) });
  } catch (error) {
    const details = error instanceof ArziError ? error.details : {};
    response.json({
      error: {
        code: getErrorCode(error),
        message: getErrorMessage(error),
        details,
      },
    });
  }
}
