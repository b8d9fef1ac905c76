import type { ReactNode } from 'react';
import { useGetServiceInfoQuery } from '../store/queries/catalogue.queries';
import { Credit } from './Credit';

/** The attributions of all the catalogue's sources. */
export function DataCredits(): ReactNode {
  const { data: serviceInfo } = useGetServiceInfoQuery(undefined);
  return <Credit text={serviceInfo?.credits.join(' · ') ?? null} />;
}
