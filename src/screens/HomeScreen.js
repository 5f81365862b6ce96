import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Page from '../components/common/Page';
import SearchBox from '../components/common/SearchBox';
import OrderBoard from '../components/home/OrderBoard';
import SearchResults from '../components/home/SearchResults';

const HomeScreen = () => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  return (
    <Page>
      <SearchBox
        label={t('search.everything')}
        value={typed}
        onChange={setTyped}
        testID="home-search"
      />
      {query ? <SearchResults query={query} /> : <OrderBoard />}
    </Page>
  );
};

export default HomeScreen;
