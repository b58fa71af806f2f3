import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { Route } from '@school-hr/core/contract/route';
import { Refusal } from '../errors';

const JSON_LIMIT_MB = 1;
const UPLOAD_LIMIT_MB = 10;

const readJson = promisify(express.json({ limit: `${JSON_LIMIT_MB}mb` }));
const readUpload = promisify(express.raw({ limit: `${UPLOAD_LIMIT_MB}mb`, type: () => true }));

/** Fills `request.body`: a Buffer for an upload, otherwise parsed JSON. */
export async function readBody(route: Route, request: Request, response: Response): Promise<void> {
  try {
    await (route.upload ? readUpload : readJson)(request, response);
  } catch (error) {
    if ((error as { status?: number }).status === 413) {
      const limit = route.upload ? UPLOAD_LIMIT_MB : JSON_LIMIT_MB;
      throw new Refusal(413, 'too_large', `That is over the limit of ${limit} MB.`);
    }
    throw new Refusal(400, 'unreadable', 'The request’s body is cut short or is not valid JSON.');
  }
}
