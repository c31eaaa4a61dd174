export { MonthlyReportScreen as default } from '@/features/reports/MonthlyReportScreen';
