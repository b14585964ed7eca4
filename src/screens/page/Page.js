import { useNavigation } from '@react-navigation/native';
import Frame from '../../components/layout/Frame';
import TitleBand from '../../components/layout/TitleBand';
import SiteBand from './SiteBand';

/** A screen under the two-band header; `compact` keeps only the slate band. */
export default function Page({ compact, children, ...title }) {
  const navigation = useNavigation();
  return (
    <Frame band={compact ? 'slate' : 'navy'}>
      {!compact && <SiteBand />}
      <TitleBand onBack={navigation.goBack} {...title} />
      {children}
    </Frame>
  );
}
