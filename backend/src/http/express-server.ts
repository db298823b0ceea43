import { createServer, IncomingMessage, ServerResponse } from 'node:http';

import type { NestApplicationOptions } from '@nestjs/common';
import { ExpressAdapter } from '@nestjs/platform-express';

/**
 * Express swaps the prototype of every request and response, which slows all the code that then touches them.
 * This server makes them with Express's prototypes from the start, so the swap changes nothing.
 */
export class ExpressServer extends ExpressAdapter {
  override initHttpServer(options: NestApplicationOptions): void {
    super.initHttpServer(options);
    const express = this.getInstance();
    class Request extends IncomingMessage {}
    class Response extends ServerResponse<Request> {}
    express.request = Object.setPrototypeOf(Request.prototype, express.request);
    express.response = Object.setPrototypeOf(Response.prototype, express.response);
    this.setHttpServer(
      createServer({ IncomingMessage: Request, ServerResponse: Response as typeof ServerResponse }, express),
    );
  }
}
