import { v4 } from 'uuid';

/** `crypto.randomUUID` is missing on Hermes and on plain-http origins, where `uuid` uses `getRandomValues`. */
export function newId(): string {
  return v4();
}
