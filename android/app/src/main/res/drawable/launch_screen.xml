<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/glass" />
    <item
        android:width="300dp"
        android:height="200dp"
        android:drawable="@drawable/launch_logo"
        android:gravity="center" />
</layer-list>
