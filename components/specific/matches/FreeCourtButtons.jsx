import { useTheme } from '../../../context/ThemeContext.jsx';
import { selectFreeCourts } from '../../../domain/selectors/matches.js';
import { useSession } from '../../../hooks/useAppStore.js';
import Button from '../../Button.jsx';
import ButtonRow from '../../ButtonRow.jsx';

/** One button for each free court; nothing when no court is free. */
export default function FreeCourtButtons({ icon, formatLabel, onSelect }) {
  const { tw } = useTheme();
  const freeCourts = useSession(selectFreeCourts);
  if (freeCourts.length === 0) {
    return null;
  }
  return (
    <ButtonRow>
      {freeCourts.map((court) => (
        <Button
          key={court.id}
          isCompact
          variant="soft"
          icon={icon}
          label={formatLabel(court.name)}
          onPress={() => onSelect(court.id)}
          style={tw`grow`}
        />
      ))}
    </ButtonRow>
  );
}
