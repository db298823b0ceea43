import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';

function describe(error: unknown): { statusCode: number; message: string } {
  if ((error as { status?: number }).status === 413)
    return { statusCode: 413, message: 'body: Too large. Shorten the transcript, context or note.' };
  if (error instanceof HttpException) {
    const body = error.getResponse() as string | { message: string | string[] };
    return {
      statusCode: error.getStatus(),
      message: typeof body === 'string' ? body : [body.message].flat().join('\n'),
    };
  }
  const { status, name, stack } = error as Error & { status?: number };
  if (status && status >= 400 && status < 500) return { statusCode: status, message: 'body: Could not be read.' };
  // An error's own message may quote a request or a query's values, so only its frames are logged.
  Logger.error([name, ...(stack?.split('\n').filter((line) => /^ {4}at .*:\d+\)?$/.test(line)) ?? [])].join('\n'));
  return { statusCode: 500, message: 'Something went wrong on the server.' };
}

/** Every failure answers `{statusCode, message}`, with a message that is fit to show. */
@Catch()
export class ErrorsFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const body = describe(error);
    host.switchToHttp().getResponse<Response>().status(body.statusCode).json(body);
  }
}
