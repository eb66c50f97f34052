import type { Translation } from '../../types';
import type { common as en } from '../en/common';

export const common: Translation<typeof en> = {
  back: 'Quay lại',
  cancel: 'Hủy',
  close: 'Đóng',
  delete: 'Xóa',
  dismiss: 'Đã hiểu',
  retry: 'Thử lại',
  save: 'Lưu',
  loading: 'Đang tải',
  clearSearch: 'Xóa nội dung tìm kiếm',
  openSettings: 'Mở Cài đặt',
  from: 'Từ',
  to: 'Sang',
  readerLang: 'Tôi đọc',
  languages: { zh: 'tiếng\u00a0Trung', en: 'tiếng\u00a0Anh', vi: 'tiếng\u00a0Việt' },
  terms: 'Điều khoản',
  privacy: 'Bảo mật',
  discard: {
    title: 'Bỏ các thay đổi?',
    message: 'Nội dung bạn vừa nhập chưa được lưu.',
    confirm: 'Bỏ thay đổi',
    cancel: 'Sửa tiếp',
  },
  duration: {
    seconds: '{{seconds}} giây',
    minutes: '{{minutes}} phút',
    hours: '{{hours}} giờ',
    hoursMinutes: '{{hours}} giờ {{minutes}} phút',
  },
  today: 'Hôm nay',
  yesterday: 'Hôm qua',
  fault: {
    title: 'Màn hình này gặp sự cố',
    message: 'Các cuộc họp của bạn vẫn an toàn. Nếu đang họp, Tolka vẫn tiếp tục ghi âm.',
    reload: 'Tải lại',
  },
  storageNotice: {
    recordUnreadable: 'Một phần dữ liệu bị hỏng nên không đọc được. Các cuộc họp khác vẫn an toàn.',
    newerFormat:
      'Một số dữ liệu được tạo bằng phiên bản Tolka mới hơn. Hãy cập nhật ứng dụng để mở.',
  },
};
