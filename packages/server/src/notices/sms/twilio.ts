import type { TwilioKeys } from '@haulyard/core/notices/sms-api';
import type { Twilio } from 'twilio';
import { z } from 'zod';
import { readVariables } from '../../runtime/config';
import type { Services } from '../../runtime/services';

const Settings = z.object({ TWILIO_API_URL: z.url().default('https://api.twilio.com') });

/** Twilio's error code for a number that has replied STOP. */
export const UNSUBSCRIBED = 21610;

/** What the SDK throws. `status` is Twilio's answer, and is missing where none came. */
export interface TwilioFailure {
  status?: number;
  code?: number | string;
  message: string;
}

export function isMessagingService(sender: string): boolean {
  return /^MG[0-9a-fA-F]{32}$/.test(sender);
}

/** The SDK is loaded on first use: it is large, and many haulers never connect it. */
export async function twilioClient(
  { config }: Services,
  { accountSid, authToken }: TwilioKeys,
): Promise<Twilio> {
  const { default: twilio } = await import('twilio');
  const client = twilio(accountSid, authToken, { timeout: 6000 });
  client.api.baseUrl = readVariables(Settings, config.variables).TWILIO_API_URL;
  return client;
}

export async function isSignedByTwilio(
  { authToken }: TwilioKeys,
  signature: string,
  url: string,
  fields: Record<string, string>,
): Promise<boolean> {
  const { default: twilio } = await import('twilio');
  return twilio.validateRequest(authToken, signature, url, fields);
}
