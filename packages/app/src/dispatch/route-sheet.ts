import { dispatchApi } from '@haulyard/core/dispatch/api';
import { printDownload } from '../files';

export function printRouteSheet(date: string, truckId?: string): void {
  void printDownload(dispatchApi.routeSheet, { date, truckId }, `Route sheet ${date}.pdf`);
}
