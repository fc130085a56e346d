import { useState } from 'react';
import { useCheckIn } from './useCheckIn';

/** The state of CheckInDesk, held by the screen so that it can make room for results and pause its scanner. */
export function useDesk() {
  const checkInState = useCheckIn();
  const [searchText, setSearchText] = useState('');
  const [remedy, setRemedy] = useState(null);

  function checkIn(identifier) {
    setSearchText('');
    checkInState.checkIn(identifier);
  }

  return {
    ...checkInState,
    checkIn,
    searchText,
    setSearchText,
    isSearching: searchText.trim() !== '',
    remedy,
    setRemedy,
  };
}
