<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/icon_foreground"
        android:fillType="evenOdd"
        android:pathData="M42,33H58L70,45V71A4,4 0 0 1 66,75H42A4,4 0 0 1 38,71V37A4,4 0 0 1 42,33ZM44.4,58.6A2.2,2.2 0 0 1 47.6,55.4L51.8,59.7L60.8,49.1A2.2,2.2 0 0 1 64.2,51.9L53.7,64.4A2.2,2.2 0 0 1 50.4,64.6Z" />
</vector>
