import {useCompaniesQuery} from '@api/queries/companies';
import type {CompanyOverview} from '@api/schema';
import {useAlerts} from '@src/alerts/useAlerts';

const NO_COMPANIES: CompanyOverview[] = [];

export function useAlertedCompanies(): CompanyOverview[] {
  return useCompaniesQuery(useAlerts().symbols).data?.items ?? NO_COMPANIES;
}
