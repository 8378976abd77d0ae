import { z } from 'zod';
import { SIGNED_IN } from '../accounts/roles';
import { endpoint } from '../contract/endpoint';
import { Nothing } from '../contract/fields';
import { Fault } from './fault';

export const operationsApi = {
  reportFault: endpoint({
    method: 'POST',
    path: '/api/faults',
    summary: "Report an error in the app, which goes to the server's log and to its monitoring",
    access: SIGNED_IN,
    perMinute: 30,
    input: z.object({ platform: z.enum(['browser', 'android', 'ios']), fault: Fault }),
    output: Nothing,
  }),
};
