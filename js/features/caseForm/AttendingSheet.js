import {createSelector} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {Text} from '../../components/content/Text';
import {Avatar, Thumbnail} from '../../components/content/Thumbnail';
import {Field} from '../../components/forms/Field';
import {SearchField} from '../../components/forms/TextField';
import {RowGroup} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {OptionRow} from '../../components/sheets/OptionSheet';
import {Sheet} from '../../components/sheets/Sheet';
import {searchAttendingNames} from '../../domain/cases/attendingSearch';
import {MAX_LENGTHS} from '../../domain/cases/caseValidation';
import {listAttendingNames} from '../../domain/cases/suggestions';
import {validateFreeText} from '../../domain/text/deidentification';
import {selectAttendings} from '../../sync/accountSelectors';
import {selectCases} from '../../sync/recordSelectors';

const MAX_SUGGESTIONS = 30;

const selectAttendingNames = createSelector([selectCases, selectAttendings], listAttendingNames);

export function AttendingSheet({programId, value, onSelect, onDismiss}) {
  const [text, setText] = useState('');
  const names = useSelector((state) => selectAttendingNames(state, programId));
  const attendings = useSelector((state) => selectAttendings(state, programId));
  const typedName = text.trim();
  const error = validateFreeText(typedName, MAX_LENGTHS.attendingName);
  const {matches, nearMatches, defaultName} = searchAttendingNames(typedName, names, attendings);

  function selectName(name) {
    onDismiss();
    onSelect(name);
  }

  const renderRow = (name) => (
    <OptionRow
      key={name}
      leading={<Avatar name={name} />}
      title={name}
      isSelected={name === value}
      onPress={() => selectName(name)}
    />
  );
  const searchField = (
    <SearchField
      label="Attending name"
      placeholder="Type a name"
      value={text}
      error={error}
      autoFocus={names.length === 0}
      autoCapitalize="words"
      enterKeyHint="done"
      onChangeText={setText}
      onSubmitEditing={() => defaultName && !error && selectName(defaultName)}
    />
  );

  return (
    <Sheet isTall title="Attending" header={searchField} onDismiss={onDismiss}>
      {nearMatches.length > 0 && (
        <Field label="Did you mean">
          <RowGroup>{nearMatches.map(renderRow)}</RowGroup>
        </Field>
      )}
      <RowGroup>
        {matches.slice(0, MAX_SUGGESTIONS).map(renderRow)}
        {typedName !== '' && !error && !matches.includes(typedName) && (
          <ListRow
            leading={<Thumbnail icon="plus" />}
            title={`Use “${typedName}”`}
            trailing={null}
            onPress={() => selectName(typedName)}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        Not listed? Type the name, and your director can link it later.
      </Text>
    </Sheet>
  );
}
