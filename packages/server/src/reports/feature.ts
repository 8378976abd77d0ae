import { diversionApi, reportsApi } from '@haulyard/core/reports/api';
import { periodBefore, usualStep } from '@haulyard/core/reports/range';
import { openRoute, route } from '../http/route';
import type { Feature } from '../runtime/feature';
import { keepCounting } from './catch-up';
import { sheetCsv } from './csv';
import { diversionCsv, diversionPdf } from './diversion/documents';
import { diversionReport } from './diversion/report';
import { read } from './reading';
import { seriesOf } from './series';
import { reportSettings, saveReportSettings } from './settings';
import { readSheet } from './sheets';

export const reports: Feature = {
  routes: [
    openRoute(reportsApi.summary, (exchange, { figures, step: chosen, ...range }) => {
      const before = periodBefore(range);
      const step = chosen ?? usualStep(range);
      return read(exchange, { from: before.from, to: range.to }, async (reading) => ({
        current: await seriesOf(reading, range, step, figures),
        before: await seriesOf(reading, before, step, figures),
      }));
    }),
    openRoute(reportsApi.sheet, (exchange, query) =>
      read(exchange, query, (reading) => readSheet(reading, query)),
    ),
    openRoute(reportsApi.csv, sheetCsv),
    route(reportsApi.settings, reportSettings),
    route(reportsApi.saveSettings, saveReportSettings),
    openRoute(diversionApi.get, (exchange, query) =>
      read(exchange, query, (reading) => diversionReport(reading, query)),
    ),
    openRoute(diversionApi.pdf, diversionPdf),
    openRoute(diversionApi.csv, diversionCsv),
  ],
  schedules: [keepCounting],
};
