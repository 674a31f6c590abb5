import { routes } from '@zagaye/contract';
import { api } from '../api';
import { mutation, query } from '../endpoints';

// A change whose reply was lost may still have been made.
const rereadMeOnFailure = {
  invalidatesTags: (_: unknown, error: unknown) => (error ? ['Me' as const] : []),
};

export const profileApi = api
  .enhanceEndpoints({ addTagTypes: ['Verification', 'Deletion'] })
  .injectEndpoints({
    endpoints: (build) => ({
      requestCode: mutation(build, routes.requestCode),
      verifyCode: mutation(build, routes.verifyCode),
      unlock: mutation(build, routes.unlock),
      updateMe: mutation(build, routes.updateMe, rereadMeOnFailure),
      setPin: mutation(build, routes.setPin, rereadMeOnFailure),
      requestPinReset: mutation(build, routes.requestPinReset),
      resetPin: mutation(build, routes.resetPin),
      requestPhoneCode: mutation(build, routes.requestPhoneCode),
      changePhone: mutation(build, routes.changePhone, rereadMeOnFailure),
      requestEmailCode: mutation(build, routes.requestEmailCode),
      saveEmail: mutation(build, routes.saveEmail, rereadMeOnFailure),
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
