import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { recordKey } from '../Store/queryClient';

const watch = (lodgeId, name) => ({ queryKey: recordKey(lodgeId, name), queryFn: skipToken });

const valuesOf = (results) => results.map(({ data }) => data);

export const useRecord = (lodgeId, name, select) =>
  useQuery({ ...watch(lodgeId, name), select }).data;

export const useRecordOfLodges = (lodgeIds, name) =>
  useQueries({ queries: lodgeIds.map((lodgeId) => watch(lodgeId, name)), combine: valuesOf });
