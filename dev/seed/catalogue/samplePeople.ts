interface NamePool {
  femaleNames: string[];
  maleNames: string[];
  surnames: string[];
  streets: string[];
  /** Even indexes are in Haveli and odd ones in Mulshi. */
  villages: string[];
}

const MAHARASHTRA_POOL: NamePool = {
  femaleNames: [
    'Asha',
    'Sunita',
    'Priya',
    'Kavita',
    'Meera',
    'Anjali',
    'Rukhsana',
  ],
  maleNames: ['Ramesh', 'Sachin', 'Vijay', 'Imran', 'Ganesh', 'Nitin', 'Aarav'],
  surnames: [
    'Patil',
    'Jadhav',
    'Kulkarni',
    'Shinde',
    'Pawar',
    'Shaikh',
    'Deshmukh',
    'Gaikwad',
    'More',
    'Kshirsagar',
    'Bhosale',
  ],
  streets: [
    'Shivaji Road',
    'Market Lane',
    'Station Road',
    'Tilak Chowk',
    'School Road',
  ],
  villages: [
    'Wagholi',
    'Paud',
    'Khadakwasla',
    'Pirangut',
    'Loni Kalbhor',
    'Lavale',
  ],
};

const TAMIL_NADU_POOL: NamePool = {
  femaleNames: ['Lakshmi', 'Kavya', 'Meena', 'Selvi', 'Divya'],
  maleNames: ['Karthik', 'Senthil', 'Arun', 'Bala', 'Vignesh'],
  surnames: [
    'Murugan',
    'Raman',
    'Selvam',
    'Natarajan',
    'Kumar',
    'Pandian',
    'Velu',
  ],
  streets: ['Bharathi Street', 'Anna Salai', 'Car Street'],
  villages: ['Tambaram', 'Melur', 'Pollachi', 'Srirangam'],
};

/** Cycles through `items`. */
export function pickItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error(`Cannot pick index ${index} from ${items.length} items`);
  }
  return item;
}

/** A fictitious person and household. The same `index` always gives the same one. */
export function createSamplePerson(serviceId: string, index: number) {
  const pool = serviceId.startsWith('tn-') ? TAMIL_NADU_POOL : MAHARASHTRA_POOL;
  const isFemale = index % 5 === 0 || index % 5 === 3;
  const surname = pickItem(pool.surnames, index);
  return {
    surname,
    fullName: `${pickItem(isFemale ? pool.femaleNames : pool.maleNames, index)} ${surname}`,
    gender: isFemale ? 'female' : 'male',
    motherName: `${pickItem(pool.femaleNames, index + 1)} ${surname}`,
    fatherName: `${pickItem(pool.maleNames, index + 2)} ${surname}`,
    address: `${12 + ((index * 7) % 180)}, ${pickItem(pool.streets, index)}`,
    village: pickItem(pool.villages, index),
  };
}
