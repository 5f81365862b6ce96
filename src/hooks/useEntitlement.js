import {useEffect, useState} from 'react';
import billing from '../services/billing';

// Whether the app is bought, or null until the cached answer is read.
const useEntitlement = () => {
  const [isUnlocked, setIsUnlocked] = useState(null);
  useEffect(() => {
    billing
      .isUnlocked()
      .then(cached => setIsUnlocked(known => known || cached));
    return billing.watch(() => setIsUnlocked(true));
  }, []);
  return isUnlocked;
};

export default useEntitlement;
