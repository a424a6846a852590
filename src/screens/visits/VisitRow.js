import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../components/Rows';
import { useFamily } from '../../context/FamilyContext';
import { datedText, visitTitle } from '../../rules/visits.js';

export const VisitRow = ({ visit }) => {
  const navigation = useNavigation();
  const { prefs } = useFamily();
  return (
    <LinkRow
      icon="stethoscope"
      label={visitTitle(visit)}
      detail={datedText(visit.at, prefs)}
      onPress={() => navigation.navigate('VisitPack', { visitId: visit.id })}
    />
  );
};
