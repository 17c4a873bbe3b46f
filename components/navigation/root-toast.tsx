export { ToastHost as RootToast } from '@/components/ui/toast-host';
