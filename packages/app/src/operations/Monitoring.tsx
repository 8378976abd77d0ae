import { operationsApi } from '@haulyard/core/operations/api';
import { faultOf } from '@haulyard/core/operations/fault';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { call, useMe } from '../api';
import { lastCrash } from '../navigation/ErrorBoundary';
import { useStore } from '../store';
import { watchUncaught } from './uncaught';

const platform = Platform.select({ ios: 'ios', android: 'android', default: 'browser' } as const);

async function report(error: unknown): Promise<void> {
  await call(operationsApi.reportFault, { platform, fault: faultOf(error) }).catch(() => {});
}

/** Errors go through the hauler's own server, so that the monitoring service never sees a user's network address. */
export function Monitoring(): ReactNode {
  const { companyId, role } = useMe().user;
  const crash = useStore(lastCrash);
  useEffect(() => watchUncaught(report, `${companyId} ${role}`), [companyId, role]);
  useEffect(() => void (crash && report(crash)), [crash]);
  return null;
}
