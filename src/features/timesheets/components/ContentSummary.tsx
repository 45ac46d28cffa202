import {timesheetReference, type Timesheet} from '@leadline/domain';
import {useTranslation} from 'react-i18next';
import {Card, FactList, FactRow, SectionTitle} from '../../../shared/components';
import {formatPeriod, joinFacts} from '../../../shared/utils';
import {HoursCard} from './HoursCard';

/** The signed content other than the entries, as the header of an `EntryList`. */
export function ContentSummary({sheet}: {sheet: Timesheet}) {
  const {t} = useTranslation(['document', 'timesheets']);
  const {heading} = sheet;
  const facts = [
    {label: t('facts.client'), value: heading.client},
    {label: t('facts.project'), value: joinFacts(heading.projectCode, heading.projectName)},
    {label: t('facts.site'), value: heading.site},
    {label: t('facts.location'), value: heading.location},
    {label: t('facts.period'), value: formatPeriod(sheet.periodStart, sheet.periodEnd)},
    {label: t('facts.clientReference'), value: sheet.clientReference},
    {label: t('timesheets:reference'), value: timesheetReference(sheet)},
    {label: t('facts.workSummary'), value: sheet.workSummary, stacked: true},
  ].filter(fact => fact.value);
  return (
    <>
      <HoursCard content={sheet} caption={heading.firmName} />
      <Card>
        <FactList>
          {facts.map(fact => (
            <FactRow key={fact.label} {...fact} />
          ))}
        </FactList>
      </Card>
      <SectionTitle title={t('timesheets:entries.title')} />
    </>
  );
}
