import { useState } from 'react';
import type { Schema } from '@/api/types';
import { containsSearchWords } from '@/utils/text/textSearch';

const MIN_SEARCHABLE_VESSEL_COUNT = 8;

type VesselSearch = {
  searchText: string;
  setSearchText: (searchText: string) => void;
  /** False for a list that is short enough to need no search field. */
  isSearchable: boolean;
  matchingVessels: Schema<'VesselSummary'>[];
};

/** Searches `vessels` by name, type and IMO number. */
export function useVesselSearch(vessels: Schema<'VesselSummary'>[]): VesselSearch {
  const [searchText, setSearchText] = useState('');

  return {
    searchText,
    setSearchText,
    isSearchable: vessels.length >= MIN_SEARCHABLE_VESSEL_COUNT || searchText !== '',
    matchingVessels: vessels.filter(({ name, type, imo }) =>
      containsSearchWords(`${name} ${type} ${imo ? `IMO${imo}` : ''}`, searchText),
    ),
  };
}
