import type { Translation } from '../../types';
import type { meetings as en } from '../en/meetings';

export const meetings: Translation<typeof en> = {
  title: 'Cuộc họp',
  start: 'Bắt đầu',
  empty: {
    title: 'Chưa có cuộc họp nào',
    message: 'Đặt điện thoại lên bàn và đọc cả hai ngôn ngữ khi mọi người nói.',
    firstIsFree: 'Cuộc họp đầu tiên miễn phí',
  },
  status: {
    live: 'Đang ghi âm',
    paused: 'Đã tạm dừng',
    transcribing: 'Đang hoàn tất bản ghi',
    waitingForConnection: 'Đang chờ kết nối',
    ended: 'Không có gì để tóm tắt',
    summarizing: 'Đang tạo tóm tắt',
    summarized: 'Đã tóm tắt',
    summaryFailed: 'Không tóm tắt được',
  },
  unfinished: {
    heading: 'Cuộc họp chưa kết thúc',
    open: 'Mở',
    endFirst: 'Hãy kết thúc cuộc họp này trước khi bắt đầu cuộc khác',
  },
  deletion: {
    button: 'Xóa {{title}}',
    title: 'Xóa cuộc họp này?',
    message:
      'Bản ghi và bản tóm tắt của “{{title}}” sẽ bị xóa khỏi điện thoại này và không thể khôi phục.',
  },
  search: {
    placeholder: 'Tìm theo tiêu đề, bản ghi',
    searching: 'Đang tìm…',
    meetingCount_other: '{{count}} cuộc họp',
    matchCount_other: '{{count}} kết quả',
    noResultsTitle: 'Không có kết quả',
    noResultsMessage:
      'Không có nội dung nào khớp với “{{query}}”. Hãy thử từ khác hoặc ngôn ngữ khác.',
    failedTitle: 'Không tìm kiếm được',
    failedMessage: 'Không đọc được các cuộc họp trên điện thoại này.',
    fields: {
      original: 'Bản gốc',
      translation: 'Bản dịch',
      summary: 'Tóm tắt',
    },
  },
  new: {
    title: 'Cuộc họp mới',
    titleField: 'Tiêu đề (không bắt buộc)',
    sameLanguages: 'Chọn 2 ngôn ngữ khác nhau',
    offline:
      'Bạn đang ngoại tuyến. Vẫn có thể bắt đầu: tối đa {{minutes}} phút âm thanh được lưu tạm tới khi có mạng.',
    privacy:
      'Âm thanh được gửi tới dịch vụ bên ngoài để chép lời. Bản ghi chỉ lưu trên điện thoại này. Hãy báo mọi người trước khi bắt đầu.',
    remoteCall: 'Họp từ xa? Hãy mở loa trên thiết bị khác. Cuộc gọi trên máy này sẽ chiếm micrô.',
  },
  microphone: {
    title: 'Tolka cần dùng micrô',
    message:
      'Ứng dụng chỉ nghe khi cuộc họp đang diễn ra. Hãy cho phép dùng micrô trong Cài đặt, rồi quay lại thử lần nữa.',
  },
};
