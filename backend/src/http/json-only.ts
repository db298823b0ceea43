import { UnsupportedMediaTypeException } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

/** A body of another type is never read, so its sender would only hear that every field is missing. */
export function refuseOtherBodies(request: Request, _: Response, next: NextFunction): void {
  const isOther = request.is('json') === false && request.headers['content-length'] !== '0';
  next(
    isOther ? new UnsupportedMediaTypeException('body: Send JSON, with Content-Type: application/json.') : undefined,
  );
}
