import type { ReportRequest } from '@charmade/contract/reports';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { createReport } from '@/repositories/reports';

/** Every attempt by one caller has the same id, so Retry after a lost reply stores one report. */
export function useCreateReport(): UseMutationResult<void, Error, ReportRequest> {
  const { api } = useAppServices();
  const [id] = useState(() => randomUUID());
  return useMutation({ mutationFn: (report: ReportRequest) => createReport(api, { ...report, id }) });
}
