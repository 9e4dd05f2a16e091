import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {MessageCard} from '../../components/status/MessageCard';
import {JoinRequestSheet} from './JoinRequestSheet';
import {ProgramRequestSheet} from './ProgramRequestSheet';
import {ProgramSearchSheet} from './ProgramSearchSheet';

export function JoinRequestCard() {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [program, setProgram] = useState(null);
  const [unlistedName, setUnlistedName] = useState(null);
  return (
    <MessageCard
      icon="hospital-building"
      title="No code?"
      message="Ask to join. Your program’s director or coordinator approves the request."
      style={styles.card}>
      <Button label="Find your program" icon="magnify" variant="outlined" onPress={() => setIsSearchOpen(true)} />
      {isSearchOpen && (
        <ProgramSearchSheet
          onSelect={setProgram}
          onRequestProgram={setUnlistedName}
          onDismiss={() => setIsSearchOpen(false)}
        />
      )}
      {program && <JoinRequestSheet program={program} onDismiss={() => setProgram(null)} />}
      {unlistedName !== null && (
        <ProgramRequestSheet initialName={unlistedName} onDismiss={() => setUnlistedName(null)} />
      )}
    </MessageCard>
  );
}

// In the wide layout, the card matches the height of the one beside it.
const styles = StyleSheet.create({card: {flexGrow: 1, justifyContent: 'space-between'}});
