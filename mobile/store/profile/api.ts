import { routes } from '@zagaye/contract';
import { api } from '../api';
import { mutation, query } from '../endpoints';

export const profileApi = api
  .enhanceEndpoints({ addTagTypes: ['Verification', 'Deletion'] })
  .injectEndpoints({
    endpoints: (build) => ({
      requestCode: mutation(build, routes.requestCode),
      verifyCode: mutation(build, routes.verifyCode),
      unlock: mutation(build, routes.unlock),
      // Reading the account again shows a change whose reply was lost.
      updateMe: mutation(build, routes.updateMe, { invalidatesTags: ['Me'] }),
      setPin: mutation(build, routes.setPin, { invalidatesTags: ['Me'] }),
      requestPinReset: mutation(build, routes.requestPinReset),
      resetPin: mutation(build, routes.resetPin),
      requestPhoneCode: mutation(build, routes.requestPhoneCode),
      changePhone: mutation(build, routes.changePhone, { invalidatesTags: ['Me'] }),
      requestEmailCode: mutation(build, routes.requestEmailCode),
      saveEmail: mutation(build, routes.saveEmail, { invalidatesTags: ['Me'] }),
      removeEmail: mutation(build, routes.removeEmail),
      getVerification: query(build, routes.getVerification, { providesTags: ['Verification'] }),
      verifyIdentity: mutation(build, routes.verifyIdentity, {
        invalidatesTags: ['Verification', 'Me', 'Wallet'],
      }),
      getDeletionBlockers: query(build, routes.getDeletionBlockers, {
        providesTags: ['Deletion'],
        keepUnusedDataFor: 0,
      }),
      deleteMe: mutation(build, routes.deleteMe, {
        invalidatesTags: (_, error) =>
          error?.code === 'deletion_blocked' ? ['Deletion' as const] : [],
      }),
      report: mutation(build, routes.report),
    }),
  });

export const {
  useChangePhoneMutation,
  useDeleteMeMutation,
  useGetDeletionBlockersQuery,
  useGetVerificationQuery,
  useRemoveEmailMutation,
  useReportMutation,
  useRequestCodeMutation,
  useRequestEmailCodeMutation,
  useRequestPhoneCodeMutation,
  useRequestPinResetMutation,
  useResetPinMutation,
  useSaveEmailMutation,
  useSetPinMutation,
  useUnlockMutation,
  useUpdateMeMutation,
  useVerifyCodeMutation,
  useVerifyIdentityMutation,
} = profileApi;
