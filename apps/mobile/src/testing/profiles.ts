import type { Branch, Profile } from '@/api';

export const mainBranch: Branch = { id: 'branch-1', name: 'Kapalıçarşı' };
export const secondBranch: Branch = { id: 'branch-2', name: 'Kadıköy' };

/** A manager with two branches. */
export const managerProfile: Profile = {
  id: 'user-1',
  name: 'Kemal Aydın',
  phone: '+905320000001',
  role: 'manager',
  branches: [mainBranch, secondBranch],
  organisation: {
    id: 'organisation-1',
    version: 1,
    name: 'Örnek Kuyumculuk',
    tax_id: '1234567890',
    tax_office: 'Beyazıt',
    address: 'Kalpakçılar Cad. 12',
    district: 'Fatih',
    city: 'İstanbul',
    sector: 'jewellery',
    is_setup_pending: false,
    stores_id_images: true,
  },
};

/** A staff member with one branch. */
export const staffProfile: Profile = {
  ...managerProfile,
  id: 'user-2',
  name: 'Selin Demir',
  phone: '+905320000002',
  role: 'staff',
  branches: [mainBranch],
};
