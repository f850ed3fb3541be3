import { useState } from 'react';
import { useFormatters } from '@/context/FormattersContext';
import { getDateInMonth, getYear, listMonthsOfYear, type CalendarMonth } from '@/models/calendarMonth';
import { Divider } from './Card';
import { OptionGrid } from './OptionGrid';
import { PeriodHeader } from './PeriodHeader';

const YEARS_PER_PAGE = 12;

export function MonthPicker({
  value,
  onSelect,
}: {
  value: CalendarMonth;
  onSelect(month: CalendarMonth): void;
}) {
  const { formatDate } = useFormatters();
  const [year, setYear] = useState(getYear(value));
  const [firstYear, setFirstYear] = useState(Number(year) - YEARS_PER_PAGE / 2);
  return (
    <>
      <PeriodHeader
        title={`${firstYear} – ${firstYear + YEARS_PER_PAGE - 1}`}
        periodName="years"
        onStep={(step) => setFirstYear(firstYear + step * YEARS_PER_PAGE)}
      />
      <OptionGrid
        label="Year"
        options={Array.from({ length: YEARS_PER_PAGE }, (_, index) => String(firstYear + index))}
        value={year}
        columnCount={4}
        formatOption={String}
        onSelect={setYear}
      />
      <Divider />
      <OptionGrid
        label="Month"
        options={listMonthsOfYear(year)}
        value={value}
        columnCount={4}
        formatOption={(month) => formatDate(getDateInMonth(month), 'month')}
        onSelect={onSelect}
      />
    </>
  );
}
