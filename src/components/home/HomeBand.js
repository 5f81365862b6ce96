import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {ROUTES} from '../../constants/routes';
import useOpen from '../../hooks/useOpen';
import Tile from '../buttons/Tile';
import Cluster from '../common/Cluster';

const TILES = {
  ingredients: 'sack',
  recipes: 'book-open-variant',
  customers: 'account-multiple-outline',
  settings: 'cog-outline',
};

const HomeBand = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const open = useOpen();
  return (
    <Cluster style={[styles.band, {backgroundColor: colors.primary}]}>
      {Object.entries(TILES).map(([name, icon]) => (
        <Tile
          key={name}
          icon={icon}
          label={t(`title.${name}`)}
          onPress={() => open(ROUTES[name])}
          testID={`home-${name}`}
        />
      ))}
    </Cluster>
  );
};

const styles = StyleSheet.create({
  band: {padding: 10, rowGap: 8, alignItems: 'stretch'},
});

export default HomeBand;
