import { laterRoute } from '@/components/shell/later';

export default laterRoute('CalendarScreen');
