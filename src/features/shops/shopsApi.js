import { api } from '../../store/api';

const shopsApi = api.injectEndpoints({
  endpoints: build => ({
    getStaffShops: build.query({
      query: () => ({ url: '/me/staff-shops' }),
      providesTags: ['Me', 'Shop', 'Payment'],
    }),
    getShopByCode: build.query({
      query: code => ({ url: `/shops/by-code/${code}` }),
    }),
    createShop: build.mutation({
      query: data => ({ method: 'POST', url: '/shops', data }),
      invalidatesTags: ['Me'],
    }),
    updateShop: build.mutation({
      query: ({ shopId, ...data }) => ({
        method: 'PATCH',
        url: `/shops/${shopId}`,
        data,
      }),
      invalidatesTags: ['Me', 'Shop'],
    }),
    addShopToHome: build.mutation({
      query: shopId => ({ method: 'POST', url: '/me/shops', data: { shopId } }),
      invalidatesTags: ['Shop'],
    }),
    removeShopFromHome: build.mutation({
      query: shopId => ({ method: 'DELETE', url: `/me/shops/${shopId}` }),
      invalidatesTags: ['Shop'],
    }),
    // A mutation, because a query would reuse a request that started before the role existed.
    reloadUser: build.mutation({ query: () => ({ url: '/me' }) }),
  }),
});

export const {
  useGetStaffShopsQuery,
  useLazyGetShopByCodeQuery,
  useCreateShopMutation,
  useUpdateShopMutation,
  useAddShopToHomeMutation,
  useRemoveShopFromHomeMutation,
  useReloadUserMutation,
} = shopsApi;
