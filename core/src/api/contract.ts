import type { z } from 'zod';

/** `signingUp` also admits a session whose sign-up is not finished. */
export type Access = 'public' | 'signingUp' | 'customer' | 'staff';

export interface RouteSpec {
  summary: string;
  /** Defaults to `staff` under `/staff/`, and to `customer` elsewhere. */
  access?: 'public' | 'signingUp';
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without a response or a file, the route answers 204. */
  response?: z.ZodType;
  /** Defaults to 201 for a POST with a response. */
  status?: number;
  /** The route takes a multipart `file` in place of a JSON body. */
  multipart?: true;
  /** The route answers with a file of this content type. */
  file?: string;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type RouteTable = Record<`${Method} /${string}`, RouteSpec>;
