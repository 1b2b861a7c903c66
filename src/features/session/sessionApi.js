import { api } from '../../store/api';
import { refreshUser, signIn } from './sessionSlice';

// The caller of the endpoint handles a failed request.
const dispatchOnSuccess =
  actionCreator =>
  (_argument, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(actionCreator(data)),
      () => {},
    );

const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    sendOtp: build.mutation({
      query: data => ({ method: 'POST', url: '/auth/otp/send', data }),
    }),
    verifyOtp: build.mutation({
      query: data => ({ method: 'POST', url: '/auth/otp/verify', data }),
      onQueryStarted: dispatchOnSuccess(signIn),
    }),
    revokeToken: build.mutation({
      query: () => ({ method: 'POST', url: '/auth/sign-out' }),
    }),
    revokeOtherTokens: build.mutation({
      query: () => ({ method: 'POST', url: '/auth/sign-out-others' }),
      invalidatesTags: ['Me'],
    }),
    getMe: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
      onQueryStarted: dispatchOnSuccess(refreshUser),
    }),
    updateMe: build.mutation({
      query: data => ({ method: 'PATCH', url: '/me', data }),
      onQueryStarted: dispatchOnSuccess(refreshUser),
    }),
  }),
});

export const {
  useSendOtpMutation,
  useVerifyOtpMutation,
  useRevokeTokenMutation,
  useRevokeOtherTokensMutation,
  useGetMeQuery,
  useUpdateMeMutation,
} = sessionApi;
