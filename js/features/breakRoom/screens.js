export {BreakRoomScreen} from './BreakRoomScreen';
export {GameScreen} from './play/GameScreen';
export {HighScoresScreen} from './scores/HighScoresScreen';
