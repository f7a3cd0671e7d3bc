export interface DemoCompany {
  name: string;
  website: string;
  size: '1-10' | '11-50' | '51-200' | '201-1000' | '1001-5000' | '5001+';
  premium: boolean;
  /** Canonical names of the office cities, head office first. */
  cities: readonly string[];
  /** The opening paragraph of the company's job descriptions. */
  introduction: string;
}

/** All companies and figures are fictional. */
export const DEMO_COMPANIES: readonly DemoCompany[] = [
  {
    name: 'Kestrel Cloud',
    website: 'https://kestrel-cloud.example.com',
    size: '1001-5000',
    premium: true,
    cities: ['Bengaluru', 'Hyderabad', 'Pune'],
    introduction:
      'Kestrel Cloud runs managed databases and Kubernetes clusters from data centres in Mumbai and Hyderabad. ' +
      'Banks, insurers and 4,000 smaller businesses use it to keep their data in India.',
  },
  {
    name: 'Tessellate Pay',
    website: 'https://tessellate-pay.example.com',
    size: '201-1000',
    premium: true,
    cities: ['Bengaluru', 'Mumbai'],
    introduction:
      'Tessellate Pay builds UPI and card checkout for online merchants. ' +
      'It processes 60 lakh payments a day and settles them by the next morning.',
  },
  {
    name: 'Monsoon Health',
    website: 'https://monsoon-health.example.com',
    size: '51-200',
    premium: false,
    cities: ['Hyderabad', 'Bengaluru'],
    introduction:
      'Monsoon Health makes appointment, prescription and billing software for neighbourhood clinics. ' +
      'Doctors in 90 towns use it to keep patient records that follow a family from one visit to the next.',
  },
  {
    name: 'Saffron Retail',
    website: 'https://saffron-retail.example.com',
    size: '5001+',
    premium: false,
    cities: ['Gurugram', 'Bengaluru', 'Mumbai'],
    introduction:
      'Saffron Retail sells groceries and home goods through 700 stores and a shopping app. ' +
      'Its technology team builds the billing counters, the stock systems and the two-hour delivery service.',
  },
  {
    name: 'Harkara Logistics',
    website: 'https://harkara-logistics.example.com',
    size: '1001-5000',
    premium: true,
    cities: ['Gurugram', 'Hyderabad'],
    introduction:
      'Harkara Logistics delivers parcels for online sellers to 17,000 PIN codes. ' +
      'Its software reads incomplete addresses, sorts shipments at 40 hubs and plans each rider’s day.',
  },
  {
    name: 'Slatepencil Learning',
    website: 'https://slatepencil-learning.example.com',
    size: '201-1000',
    premium: false,
    cities: ['Noida', 'Bengaluru'],
    introduction:
      'Slatepencil Learning teaches maths and science to Classes 6 to 10 in eight Indian languages. ' +
      'Its lessons download once and work on a shared family phone without a connection.',
  },
  {
    name: 'Kharif Labs',
    website: 'https://kharif-labs.example.com',
    size: '51-200',
    premium: false,
    cities: ['Pune', 'Indore'],
    introduction:
      'Kharif Labs combines soil sensors with satellite images to tell farmers when to irrigate. ' +
      'Grape, onion and soybean growers use it on more than two lakh acres.',
  },
  {
    name: 'Pangolin Shield',
    website: 'https://pangolin-shield.example.com',
    size: '201-1000',
    premium: true,
    cities: ['Pune', 'Bengaluru'],
    introduction:
      'Pangolin Shield monitors the networks of co-operative banks and hospitals for intrusions. ' +
      'It builds its own detection platform and staffs a response centre round the clock.',
  },
  {
    name: 'Tarazu Books',
    website: 'https://tarazu-books.example.com',
    size: '201-1000',
    premium: false,
    cities: ['Ahmedabad', 'Mumbai'],
    introduction:
      'Tarazu Books makes invoicing and GST filing software for wholesalers and their accountants. ' +
      'It matches purchase bills with tax records so that no input credit goes unclaimed.',
  },
  {
    name: 'Chinkara Mobility',
    website: 'https://chinkara-mobility.example.com',
    size: '1001-5000',
    premium: true,
    cities: ['Chennai', 'Bengaluru'],
    introduction:
      'Chinkara Mobility builds electric three-wheelers and the stations that swap their batteries. ' +
      'Its engineers write everything from the battery firmware to the app that shows drivers their earnings.',
  },
  {
    name: 'Lanternfish Media',
    website: 'https://lanternfish-media.example.com',
    size: '201-1000',
    premium: true,
    cities: ['Mumbai', 'Hyderabad'],
    introduction:
      'Lanternfish Media streams films and serials in Marathi, Telugu, Bengali and Odia. ' +
      'Its player serves two crore viewers a month, most of them on mobile data.',
  },
  {
    name: 'Gulmohar Cover',
    website: 'https://gulmohar-cover.example.com',
    size: '201-1000',
    premium: false,
    cities: ['Mumbai', 'Pune'],
    introduction:
      'Gulmohar Cover provides group health insurance for companies with fewer than 500 employees. ' +
      'Its claims system connects to 6,000 hospitals and clears most cashless requests within an hour.',
  },
  {
    name: 'Wagtail Trips',
    website: 'https://wagtail-trips.example.com',
    size: '1001-5000',
    premium: true,
    cities: ['Gurugram', 'Noida'],
    introduction:
      'Wagtail Trips books trains, buses and flights as a single journey. ' +
      'When one leg runs late, it finds the next connection and rebooks the traveller.',
  },
  {
    name: 'Coromandel Desk',
    website: 'https://coromandel-desk.example.com',
    size: '1001-5000',
    premium: true,
    cities: ['Chennai', 'Coimbatore', 'Hyderabad'],
    introduction:
      'Coromandel Desk brings a support team’s e-mail, chat and phone calls into one queue. ' +
      'Around 12,000 businesses in 40 countries answer their customers through it.',
  },
  {
    name: 'Jharokha Studios',
    website: 'https://jharokha-studios.example.com',
    size: '11-50',
    premium: false,
    cities: ['Jaipur', 'Bengaluru'],
    introduction:
      'Jharokha Studios builds virtual reality safety training for steel plants and refineries. ' +
      'Workers rehearse shutdowns and rescues in a headset before they step on to the shop floor.',
  },
  {
    name: 'Hundi Ledger',
    website: 'https://hundi-ledger.example.com',
    size: '51-200',
    premium: false,
    cities: ['Bengaluru', 'Gandhinagar'],
    introduction:
      'Hundi Ledger records export invoices and shipping documents on a ledger shared by lenders. ' +
      'Small exporters use it to raise working capital in two days instead of three weeks.',
  },
  {
    name: 'Stepwell Analytics',
    website: 'https://stepwell-analytics.example.com',
    size: '1001-5000',
    premium: false,
    cities: ['Bengaluru', 'Kolkata', 'Chennai'],
    introduction:
      'Stepwell Analytics builds demand forecasts and pricing tools for consumer goods brands. ' +
      'Its models draw on weekly sales from nine lakh kirana stores.',
  },
  {
    name: 'Deodar Wealth',
    website: 'https://deodar-wealth.example.com',
    size: '201-1000',
    premium: true,
    cities: ['Mumbai', 'Bengaluru'],
    introduction:
      'Deodar Wealth helps first-time investors save through mutual funds and government bonds. ' +
      'It runs 25 lakh monthly SIPs, some as small as ₹100.',
  },
  {
    name: 'Vembanad Systems',
    website: 'https://vembanad-systems.example.com',
    size: '5001+',
    premium: false,
    cities: ['Kochi', 'Thiruvananthapuram', 'Chennai'],
    introduction:
      'Vembanad Systems writes the software that schedules berths, cranes and customs checks at container ports. ' +
      'Thirty terminals across Asia and Africa run their daily operations on it.',
  },
  {
    name: 'Aangan Living',
    website: 'https://aangan-living.example.com',
    size: '51-200',
    premium: false,
    cities: ['Noida', 'Delhi'],
    introduction:
      'Aangan Living handles visitor entry, maintenance bills and complaints for housing societies. ' +
      'Residents and guards in 3,000 apartment complexes use its apps every day.',
  },
  {
    name: 'Dhoop Grid',
    website: 'https://dhoop-grid.example.com',
    size: '51-200',
    premium: false,
    cities: ['Ahmedabad', 'Pune'],
    introduction:
      'Dhoop Grid makes meters and monitoring software for rooftop solar plants. ' +
      'It spots dusty panels and failing inverters on 20,000 roofs and sends a technician before output falls.',
  },
  {
    name: 'Mynah Voice',
    website: 'https://mynah-voice.example.com',
    size: '51-200',
    premium: true,
    cities: ['Bengaluru', 'Hyderabad'],
    introduction:
      'Mynah Voice builds speech recognition for callers who switch between English and Indian languages. ' +
      'Banks and utilities use it to answer five lakh phone calls a day.',
  },
  {
    name: 'Tiffinwheel',
    website: 'https://tiffinwheel.example.com',
    size: '201-1000',
    premium: false,
    cities: ['Mumbai', 'Pune', 'Hyderabad'],
    introduction:
      'Tiffinwheel runs ordering and payments for office and campus cafeterias. ' +
      'Its forecasts tell 1,200 kitchens how much to cook for each meal.',
  },
  {
    name: 'Musterbook',
    website: 'https://musterbook.example.com',
    size: '201-1000',
    premium: false,
    cities: ['Hyderabad', 'Chennai'],
    introduction:
      'Musterbook manages shifts, attendance and payroll for factories and retail chains. ' +
      'It pays eight lakh workers each month and files their PF and ESI returns.',
  },
  {
    name: 'Ikat Bazaar',
    website: 'https://ikat-bazaar.example.com',
    size: '51-200',
    premium: false,
    cities: ['Kolkata', 'Bhubaneswar'],
    introduction:
      'Ikat Bazaar lets handloom weavers sell directly to buyers in India and abroad. ' +
      'A weaver lists a sari with one photograph and a voice note, and the platform handles the rest of the sale.',
  },
  {
    name: 'Sarus Networks',
    website: 'https://sarus-networks.example.com',
    size: '5001+',
    premium: true,
    cities: ['Noida', 'Bengaluru', 'Chennai'],
    introduction:
      'Sarus Networks builds billing and network management software for telecom operators. ' +
      'Its systems watch over one lakh mobile towers and process recharges for nine crore subscribers.',
  },
  {
    name: 'Peshi Legal',
    website: 'https://peshi-legal.example.com',
    size: '11-50',
    premium: false,
    cities: ['Delhi'],
    introduction:
      'Peshi Legal tracks hearings and orders across High Courts and district courts. ' +
      'Advocates get the next day’s case list, with the relevant papers, by seven each evening.',
  },
  {
    name: 'Tamarind Credit',
    website: 'https://tamarind-credit.example.com',
    size: '1001-5000',
    premium: true,
    cities: ['Pune', 'Chennai', 'Gurugram'],
    introduction:
      'Tamarind Credit lends to shops and workshops that have no formal credit history. ' +
      'It assesses cash flow from bank statements and GST returns, and disburses most loans the same day.',
  },
  {
    name: 'Spindlewise',
    website: 'https://spindlewise.example.com',
    size: '11-50',
    premium: false,
    cities: ['Coimbatore', 'Chennai'],
    introduction:
      'Spindlewise fits vibration sensors to the machines in spinning mills. ' +
      'Its alerts give maintenance teams about a week’s notice of a bearing failure.',
  },
  {
    name: 'Barbet Tools',
    website: 'https://barbet-tools.example.com',
    size: '1-10',
    premium: false,
    cities: ['Chandigarh'],
    introduction:
      'Barbet Tools makes a build cache that shortens CI runs for mobile teams. ' +
      'Its eight engineers support 300 paying customers and publish the core as open source.',
  },
];
