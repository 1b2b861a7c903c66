import { api } from '../../store/api';

export const savingsApi = api.injectEndpoints({
  endpoints: build => ({
    getHome: build.query({
      query: () => ({ url: '/home' }),
      providesTags: ['Shop', 'Membership', 'Payment'],
    }),
    getShop: build.query({
      query: shopId => ({ url: `/shops/${shopId}` }),
      providesTags: ['Shop', 'Scheme'],
    }),
    getMembership: build.query({
      query: membershipId => ({ url: `/memberships/${membershipId}` }),
      providesTags: ['Shop', 'Membership', 'Payment'],
    }),
  }),
});

export const { useGetHomeQuery, useGetShopQuery, useGetMembershipQuery } =
  savingsApi;

/** Returns the shops of the cached Home, and sends no request. */
export const useCachedShops = () =>
  savingsApi.endpoints.getHome.useQueryState().data?.shops ?? [];
