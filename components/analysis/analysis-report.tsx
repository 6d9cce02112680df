import { useDeferredValue, type ReactNode } from 'react';
import type { Analysis } from '@/actions/views/analysis';
import { useFormats } from '@/hooks/use-preferences';
import { Section } from '../ui/card';
import { Notice } from '../ui/notice';
import { TotalsCard } from '../ui/totals-card';
import { CostBars } from './cost-bars';
import { CostTrend } from './cost-trend';
import { ServiceTable } from './service-table';

export function AnalysisReport({ analysis }: { analysis: Analysis }): ReactNode {
  const formats = useFormats();
  const { span, rows, trend, cutMonths } = analysis;
  // The totals get a frame of their own, as the charts first have to load their library.
  const totalsAreShown = useDeferredValue(true, false);
  return (
    <>
      <TotalsCard
        main={{ name: `Balance, ${formats.span(span)}`, value: formats.balance(analysis.balance) }}
        figures={[
          { name: 'Total cost', value: formats.money(analysis.cost) },
          { name: 'Total paid', value: formats.money(analysis.paid) },
        ]}
      />
      {rows.some((row) => row.balance < 0) && (
        <Notice
          tone="info"
          text="A payment counts on the day it was made, even if it is for an earlier month. Services shows what is owed today."
        />
      )}
      {cutMonths.length > 0 && (
        <Notice
          tone="info"
          text={`Monthly rates count in full for ${cutMonths.map(formats.month).join(' and ')}, which this range covers in part.`}
        />
      )}
      {rows.length === 0 && <Notice tone="info" text="Nothing was logged or paid in this range." />}
      {rows.length > 0 && totalsAreShown && (
        <>
          <Section title="Cost by service">
            <CostBars rows={rows} />
          </Section>
          {trend.length > 0 && (
            <Section title="Monthly trend">
              <CostTrend trend={trend} />
            </Section>
          )}
          <Section title="By service">
            <ServiceTable rows={rows} />
          </Section>
        </>
      )}
    </>
  );
}
