import type { ReportRequest } from '@charmade/contract/reports';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAppServices } from '@/hooks/use-app-services';
import { createReport } from '@/repositories/reports';

export function useCreateReport(): UseMutationResult<void, Error, ReportRequest> {
  const { api } = useAppServices();
  return useMutation({ mutationFn: (report: ReportRequest) => createReport(api, { ...report, id: randomUUID() }) });
}
