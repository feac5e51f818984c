import { useState } from 'react';
import { isSearchMatch } from '@/domain/project/projectSummary';
import { useProjectList } from '@/store/storeHooks';

const MIN_COUNT_FOR_SEARCH = 10;

/** The search text and its matches. Saving a project that it would hide clears the search. */
export function useProjectSearch() {
  const summaries = useProjectList((list) => list.summaries);
  const lastSaved = useProjectList((list) => list.lastSaved);
  const [query, setQuery] = useState('');
  const [previousSaved, setPreviousSaved] = useState(lastSaved);
  if (lastSaved !== previousSaved) {
    setPreviousSaved(lastSaved);
    if (lastSaved && !isSearchMatch(lastSaved, query)) setQuery('');
  }

  const hasSearch = summaries.length >= MIN_COUNT_FOR_SEARCH;
  const isFiltered = hasSearch && query !== '';
  const matches = isFiltered
    ? summaries.filter((summary) => isSearchMatch(summary, query))
    : summaries;
  return { hasSearch, query, setQuery, matches };
}
