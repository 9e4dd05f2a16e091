import {Text} from '../../../components/content/Text';
import {RadioRow} from '../../../components/forms/RadioRow';
import {RowGroup} from '../../../components/layout/Card';
import {Stack} from '../../../components/layout/Layout';
import {describeOperationCells} from '../../../domain/caseImport/cells';
import {formatRowNumbers, quoteCell} from '../../../domain/caseImport/textKeys';
import {formatCount, formatDate} from '../../../domain/text/formatting';

const MAX_LISTED_SURNAME_COUNT = 4;

/** For each question key: returns its `title`, an optional `detail`, and `options`, which are `[answer, title, subtitle]`. */
const QUESTION_TEXTS = {
  dateOrder({ambiguousCell}) {
    const formatOption = (date) => (ambiguousCell.lacksYear ? formatDate(date).split(',')[0] : formatDate(date));
    return {
      title: `Which date is ${ambiguousCell.text}?`,
      options: [
        ['monthFirst', formatOption(ambiguousCell.monthFirst), 'Month first'],
        ['dayFirst', formatOption(ambiguousCell.dayFirst), 'Day first'],
      ],
    };
  },
  firstDate: ({text, rowNumber, possibleDates}) => ({
    title: `Which year is ${text}, in row ${rowNumber}?`,
    detail: 'Each later row takes the year nearest to the row above it.',
    options: possibleDates.map((date) => [date, formatDate(date)]),
  }),
  repeatsDates: ({rowCount}) => ({
    title: `${formatCount(rowCount, 'row has', 'rows have')} no date. Repeat the one above?`,
    options: [
      [true, 'Repeat the date above', 'Their other blank cells can repeat too'],
      [false, 'Leave them without a date'],
    ],
  }),
  combinesRows: ({example, combinedCount, separateCount}) => ({
    title: 'Are some rows steps of one operation?',
    detail: `${formatRowNumbers(example.rowNumbers)}: ${quoteCell(describeOperationCells(example.cells))}`,
    options: [
      [true, `Combine into ${formatCount(combinedCount, 'case')}`, 'You can separate any of them in Review'],
      [false, `Keep ${formatCount(separateCount, 'separate case')}`],
    ],
  }),
  matchesSurnames: ({surnames}) => ({
    title: `Match ${formatCount(surnames.length, 'surname')} to your faculty?`,
    detail:
      surnames.slice(0, MAX_LISTED_SURNAME_COUNT).join(', ') +
      (surnames.length > MAX_LISTED_SURNAME_COUNT ? ' and others' : ''),
    options: [
      [true, 'Match to faculty', 'Attendings see the cases that name them'],
      [false, 'Keep as written'],
    ],
  }),
};

/** Asks a question of analyzeTable. */
export function QuestionField({question, onAnswer}) {
  const {title, detail, options} = QUESTION_TEXTS[question.key](question);
  return (
    <Stack gap="sm" role="radiogroup" aria-label={title}>
      <Stack gap="none">
        <Text weight="semibold">{title}</Text>
        {detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Stack>
      <RowGroup>
        {options.map(([answer, optionTitle, subtitle]) => (
          <RadioRow
            key={optionTitle}
            title={optionTitle}
            subtitle={subtitle}
            isSelected={answer === question.answer}
            onPress={() => onAnswer(question.key, answer)}
          />
        ))}
      </RowGroup>
    </Stack>
  );
}
