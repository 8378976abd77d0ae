<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="32" android:viewportHeight="32">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd"
        android:pathData="M4,10h24l-3.5,12h-17zM10.7,12.6h1.6v6.8h-1.6zM15.2,12.6h1.6v6.8h-1.6zM19.7,12.6h1.6v6.8h-1.6z" />
</vector>
