import { v4 as createUuid } from 'uuid';
import type { IdentitySource } from './types';

export function createId(): string {
  // Hermes has no `crypto`, and these ids need only be unique, not secret.
  const random = Uint8Array.from({ length: 16 }, () => Math.random() * 256);
  return createUuid({ random });
}

export function createIdentitySource(): IdentitySource {
  return { createId, now: new Date().toISOString() };
}
